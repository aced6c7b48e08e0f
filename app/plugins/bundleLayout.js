const { join, resolve } = require("node:path");

const { buildSync } = require("esbuild");

const APP = join(__dirname, "..");

/**
 * expo-widgets runs a layout from one string, with no modules. This bundles
 * ours with the calculator, and lists the files that went in.
 */
module.exports = () => {
  const { outputFiles, metafile } = buildSync({
    absWorkingDir: APP,
    entryPoints: ["src/features/Widget/components/iosLayout.tsx"],
    bundle: true,
    minify: true,
    write: false,
    metafile: true,
    format: "cjs",
    target: "ios16.4",
    jsx: "automatic",
    tsconfigRaw: {},
    // The widget's runtime has the exports of these as globals.
    external: ["@expo/ui", "react"],
  });
  return {
    source: `((module,require)=>{${outputFiles[0].text}return module.exports.layoutFor})({},()=>globalThis)`,
    inputs: Object.keys(metafile.inputs).map((path) => resolve(APP, path)),
  };
};
