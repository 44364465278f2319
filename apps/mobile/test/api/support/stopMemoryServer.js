module.exports = function stopMemoryServer() {
  global.memoryServer.stdin.end();
};
