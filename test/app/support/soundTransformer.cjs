const path = require("node:path");

// The preset maps every asset to the same number; a file name tells the sounds apart.
module.exports = {
  process: (_source, filePath) => ({
    code: `module.exports = ${JSON.stringify(path.basename(filePath))};`,
  }),
};
