// Builds dist/package, which is all that the npm package holds. npm runs this
// for `npm pack` and for an install from git, but also after every install in
// a checkout, where there is nothing to do.
import { execFileSync } from "node:child_process";
import { realpathSync } from "node:fs";

const { npm_command: command, npm_config_local_prefix: project } = process.env;
const isOwnInstall =
  !["pack", "publish"].includes(command) &&
  realpathSync(project ?? ".") === realpathSync(".");

const run = (...args) =>
  execFileSync(process.execPath, args, {
    // Scripts read the tarball's name from the stdout of `npm pack`.
    stdio: ["ignore", process.stderr, process.stderr],
    // Empty, not unset, so that it overrides app/.env: no package may hold the
    // scripted store, which gives Pro away.
    env: { ...process.env, EXPO_PUBLIC_BILLING: "" },
  });

if (!isOwnInstall) {
  run("scripts/install.mjs");
  run("scripts/build.mjs", "dist/package/web", "dist/package/relay.cjs");
}
