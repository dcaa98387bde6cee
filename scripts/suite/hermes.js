const path = require('node:path');
const { findProgram } = require('../findProgram');
const { root } = require('../run');
const { findOrInstall, installWithApt } = require('./systemPackages');

const FOLDERS = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' };

/**
 * How to start one of the Hermes programs that npm installs. Those for macOS run on either
 * processor. Those for Linux are x86-64 only, so elsewhere QEMU runs them.
 * @returns {{program: string, args: string[]}}
 */
exports.hermesProgram = (folder, name) => {
  const file = path.join(
    root,
    'node_modules',
    folder,
    FOLDERS[process.platform],
    name,
  );
  if (process.platform !== 'linux' || process.arch === 'x64') {
    return { program: file, args: [] };
  }
  const program = findOrInstall(
    () => findProgram(['qemu-x86_64', 'qemu-x86_64-static']),
    [() => installWithApt('qemu-user')],
    'Hermes needs qemu-x86_64 on this processor. Install qemu-user.',
  );
  return { program, args: [file] };
};
