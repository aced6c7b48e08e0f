const {
  existsSync,
  mkdirSync,
  readFileSync,
  watch,
  writeFileSync,
} = require("node:fs");
const { dirname, join } = require("node:path");

const bundleLayout = require("./bundleLayout");

const NODE_SOURCE = join(
  __dirname,
  "../src/features/Widget/services/layoutSource.js",
);
const BUILT_SOURCE = join(__dirname, "../.expo/widgetLayout.json");

const build = () => {
  const { source, inputs } = bundleLayout();
  const json = JSON.stringify(source);
  // Another Metro may be reading it.
  if (
    !existsSync(BUILT_SOURCE) ||
    readFileSync(BUILT_SOURCE, "utf8") !== json
  ) {
    mkdirSync(dirname(BUILT_SOURCE), { recursive: true });
    writeFileSync(BUILT_SOURCE, json);
  }
  return inputs;
};

const rebuild = () => {
  try {
    build();
  } catch {
    // esbuild has printed the error, and the next save tries again.
  }
};

/**
 * For Metro: bundles the iOS widget's layout at each start and each change of
 * its sources. Metro's cache goes by the file's content, so it is never stale.
 */
module.exports = (config) => {
  for (const folder of new Set(build().map(dirname))) {
    watch(folder, { persistent: false }, rebuild);
  }
  config.resolver.resolveRequest = (context, name, platform) => {
    const resolved = context.resolveRequest(context, name, platform);
    return resolved.filePath === NODE_SOURCE
      ? { ...resolved, filePath: BUILT_SOURCE }
      : resolved;
  };
};
