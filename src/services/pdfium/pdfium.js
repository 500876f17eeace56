// Plain Node imports this folder's PDFium modules too, so they name extensions.
import { init } from '@embedpdf/pdfium';

/** PDFium's C functions, by their own names. */
export const pdfium = {};
let runtime;

export async function loadPdfium(wasmUrl) {
  Object.assign(pdfium, await init({ locateFile: () => wasmUrl }));
  runtime = pdfium.pdfium;
  pdfium.PDFiumExt_Init();
}

/** A view of PDFium's memory. It is good only until the next call, which may grow that memory. */
export const view = (Type, pointer, length) => new Type(runtime.HEAPU8.buffer, pointer, length);

export function allocate(bytes) {
  const pointer = runtime.wasmExports.malloc(bytes);
  if (!pointer) throw new WebAssembly.RuntimeError('Out of memory');
  return pointer;
}

export const free = (pointer) => runtime.wasmExports.free(pointer);

export const addCallback = (callback, signature) => runtime.addFunction(callback, signature);

export const removeCallback = (pointer) => runtime.removeFunction(pointer);

export function withMemory(bytes, job) {
  const pointer = allocate(bytes);
  try {
    return job(pointer);
  } finally {
    free(pointer);
  }
}

/** Reads from a function that fills `(buffer, length)` and returns the length that it needs. */
export function readBytes(fill) {
  const length = fill(0, 0);
  return withMemory(length || 1, (pointer) => {
    fill(pointer, length);
    return view(Uint8Array, pointer, length).slice();
  });
}

export const readText = (fill, encoding) =>
  new TextDecoder(encoding).decode(readBytes(fill)).replaceAll('\0', '');
