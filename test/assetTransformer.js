const path = require('node:path');

// Makes an imported image or sound evaluate to `{ testUri }`, its path under assets/.
module.exports = {
  process(_contents, filePath) {
    const testUri = path.relative(path.join(__dirname, '..', 'assets'), filePath);
    return { code: `module.exports = ${JSON.stringify({ testUri })};` };
  },
};
