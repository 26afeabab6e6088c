// firebase-functions logs a debug line per callable request. It captures
// `console.debug` when it loads, so this module must load first.
console.debug = () => {};
