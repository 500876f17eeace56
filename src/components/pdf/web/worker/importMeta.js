// Metro turns PDFium's `import.meta` into this global, which Expo defines only outside workers.
globalThis.__ExpoImportMetaRegistry ??= { url: globalThis.location.href };
