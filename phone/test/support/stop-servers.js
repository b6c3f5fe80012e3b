module.exports = async () => globalThis.serversProcess.disconnect();
