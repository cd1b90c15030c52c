import { init, type Methods, type WrappedPdfiumModule } from '@embedpdf/pdfium';
import { MAX_UBL_BYTES } from '@retail/common/ubl';
import { range } from 'es-toolkit';
import { readFile } from 'node:fs/promises';

const OUTPUT_BUFFER_BYTES = 64;
const BYTES_BY_TYPE = { i32: 4, float: 4, double: 8 };

type NumberType = keyof typeof BYTES_BY_TYPE;
type Runtime = WrappedPdfiumModule['pdfium'];

/** A PDF opened with PDFium. It is never closed, because its process ends after one job. */
export class PdfDocument {
  private readonly handle: number;
  private readonly outputPointer: number;

  private constructor(
    readonly pdfium: Methods,
    private readonly runtime: Runtime,
    content: Uint8Array,
  ) {
    this.outputPointer = runtime.wasmExports.malloc(OUTPUT_BUFFER_BYTES);
    const contentPointer = runtime.wasmExports.malloc(content.length);
    runtime.HEAPU8.set(content, contentPointer);
    this.handle = pdfium.FPDF_LoadMemDocument(contentPointer, content.length, '');
    if (!this.handle) throw new Error(`FPDF_LoadMemDocument failed: errorCode=${pdfium.FPDF_GetLastError()}`);
  }

  static async open(content: Uint8Array): Promise<PdfDocument> {
    const wasmFile = await readFile(new URL(import.meta.resolve('@embedpdf/pdfium/pdfium.wasm')));
    const library = await init({ wasmBinary: new Uint8Array(wasmFile).buffer });
    library.PDFiumExt_Init();
    return new PdfDocument(library, library.pdfium, content);
  }

  countPages(): number {
    return this.pdfium.FPDF_GetPageCount(this.handle);
  }

  /** Calls `read` with the handle of a page. */
  readPage<Result>(pageIndex: number, read: (page: number) => Result): Result {
    const page = this.pdfium.FPDF_LoadPage(this.handle, pageIndex);
    if (!page) throw new Error(`FPDF_LoadPage failed: pageIndex=${pageIndex}`);
    const result = read(page);
    this.pdfium.FPDF_ClosePage(page);
    return result;
  }

  mapPages<Result>(read: (page: number) => Result): Result[] {
    return range(this.countPages()).map((pageIndex) => this.readPage(pageIndex, read));
  }

  /** Yields the embedded files of at most `MAX_UBL_BYTES`. */
  *readAttachments(): Generator<Uint8Array> {
    for (const index of range(this.pdfium.FPDFDoc_GetAttachmentCount(this.handle))) {
      const attachment = this.pdfium.FPDFDoc_GetAttachment(this.handle, index);
      const [byteCount = 0] = this.readOutputs('i32', 1, (getPointer) =>
        this.pdfium.FPDFAttachment_GetFile(attachment, 0, 0, getPointer(0)),
      );
      if (byteCount === 0 || byteCount > MAX_UBL_BYTES) continue;
      const pointer = this.runtime.wasmExports.malloc(byteCount);
      this.pdfium.FPDFAttachment_GetFile(attachment, pointer, byteCount, this.outputPointer);
      yield this.copyBytes(pointer, byteCount);
      this.runtime.wasmExports.free(pointer);
    }
  }

  /** Calls a PDFium function that writes `count` numbers through pointers. Returns [] if the function fails. */
  readOutputs(
    type: NumberType,
    count: number,
    callFunction: (getPointer: (index: number) => number) => boolean,
  ): number[] {
    const getPointer = (index: number): number => this.outputPointer + index * BYTES_BY_TYPE[type];
    return callFunction(getPointer) ? range(count).map((index) => this.runtime.getValue(getPointer(index), type)) : [];
  }

  copyBytes(pointer: number, byteCount: number): Uint8Array {
    return this.runtime.HEAPU8.slice(pointer, pointer + byteCount);
  }
}
