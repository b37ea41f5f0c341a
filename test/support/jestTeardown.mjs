export default () => globalThis.dropTemplate();
