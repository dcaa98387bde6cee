const fs = require('node:fs');
const path = require('node:path');

/** The first of `names` that is on the PATH or in one of `folders`. */
exports.findProgram = (names, folders = []) =>
  [...process.env.PATH.split(path.delimiter), ...folders]
    .flatMap(folder => names.map(name => path.join(folder, name)))
    .find(file => fs.existsSync(file));
