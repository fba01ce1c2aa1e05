import { transformAsync } from "@babel/core";
import { defineConfig, type Plugin } from "vite";

/** Libraries ship `.web.js` files. The app has none. */
const EXTENSIONS = [".web.js", ".mjs", ".js", ".ts", ".tsx", ".json"];
const WORKLET_LIBRARY_PATH =
  /node_modules\/react-native-(reanimated|worklets|gesture-handler)\/.*\.js$/;
const WORKLET_IMPORT = /from "react-native-(reanimated|gesture-handler)"/;

/** Gives each worklet the closure data that Reanimated reads. */
function createWorkletsPlugin(
  shouldTransform: (path: string, code: string) => boolean,
): Plugin {
  return {
    name: "worklets",
    async transform(code, path) {
      if (!shouldTransform(path, code)) {
        return null;
      }
      const result = await transformAsync(code, {
        filename: path,
        configFile: false,
        babelrc: false,
        sourceMaps: true,
        parserOpts: { plugins: ["jsx"] },
        plugins: [
          ["react-native-worklets/plugin", { disableSourceMaps: true }],
        ],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  };
}

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: String(mode === "development"),
    global: "globalThis",
  };

  return {
    root: import.meta.dirname,
    publicDir: "../../assets",
    define,
    plugins: [
      createWorkletsPlugin((path, code) =>
        /\.tsx?$/.test(path)
          ? WORKLET_IMPORT.test(code)
          : WORKLET_LIBRARY_PATH.test(path),
      ),
    ],
    oxc: { jsx: { runtime: "automatic" } },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: "react-native-web" }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        transform: { define },
        plugins: [
          createWorkletsPlugin((path) => WORKLET_LIBRARY_PATH.test(path)),
        ],
      },
    },
    build: { outDir: "../../build/preview", emptyOutDir: true },
  };
});
