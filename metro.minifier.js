const { transform } = require('esbuild');
const { Buffer } = require('node:buffer');

/** Metro's `minifierPath` interface. `map` maps `code` to the source, and so must the result's. */
module.exports = async function minifyModule({ code, map }) {
  const encodedMap = Buffer.from(JSON.stringify(map)).toString('base64');
  const mapComment = `//# sourceMappingURL=data:application/json;base64,${encodedMap}`;
  const result = await transform(`${code}\n${mapComment}`, {
    minify: true,
    sourcemap: true,
    sourcesContent: false,
  });
  return { code: result.code, map: JSON.parse(result.map) };
};
