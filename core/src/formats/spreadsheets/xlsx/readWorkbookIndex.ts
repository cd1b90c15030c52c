import { range } from 'es-toolkit';
import type { Attributes, PartReader } from './PartReader';

// A file names its built-in number formats by ID alone. Only those of dates change how a cell is read.
const DAY_FORMAT_IDS = [14, 15, 16, 22, 36, 77, 81, ...range(27, 32), ...range(50, 59), ...range(71, 75)];
const MONTH_FORMAT_IDS = [17, 75];

export interface WorkbookIndex {
  visibleSheets: { name: string; path: string }[];
  sharedStringsPath: string | undefined;
  /** By style index. */
  numberFormats: string[];
  uses1904Dates: boolean;
}

interface Relationships {
  pathById: Map<string, string>;
  /** By the last segment of the type's URI. */
  pathByType: Map<string, string>;
}

async function readRelationships(reader: PartReader, sourcePath: string): Promise<Relationships> {
  const directory = sourcePath.slice(0, sourcePath.lastIndexOf('/') + 1);
  const relationships: Relationships = { pathById: new Map(), pathByType: new Map() };
  function addRelationship({ Id: id = '', Type: type = '', Target: target = '' }: Attributes): void {
    const path = target.startsWith('/') ? target.slice(1) : directory + target;
    relationships.pathById.set(id, path);
    relationships.pathByType.set(type.slice(type.lastIndexOf('/') + 1), path);
  }
  const path = `${directory}_rels/${sourcePath.slice(directory.length)}.rels`;
  await reader.parsePart(path, { onStart: { Relationship: addRelationship } });
  return relationships;
}

async function readNumberFormats(reader: PartReader, stylesPath: string): Promise<string[]> {
  const formatById = new Map<number, string>([
    ...DAY_FORMAT_IDS.map((id) => [id, 'm/d/yy'] as const),
    ...MONTH_FORMAT_IDS.map((id) => [id, 'mmm-yy'] as const),
  ]);
  const formats: string[] = [];
  let isInCellStyles = false;
  await reader.parsePart(stylesPath, {
    onStart: {
      numFmt: ({ numFmtId, formatCode = '' }) => formatById.set(Number(numFmtId), formatCode),
      cellXfs: () => (isInCellStyles = true),
      // `numFmtId` is resolved immediately, because the `dxfs` element that follows can redefine the same IDs.
      xf: ({ numFmtId }) => isInCellStyles && formats.push(formatById.get(Number(numFmtId)) ?? ''),
    },
    onEnd: { cellXfs: () => (isInCellStyles = false) },
  });
  return formats;
}

/** Reads the parts that locate the sheets and shared strings, and define the number formats. */
export async function readWorkbookIndex(reader: PartReader): Promise<WorkbookIndex> {
  const workbookPath = (await readRelationships(reader, '')).pathByType.get('officeDocument') ?? '';
  const { pathById, pathByType } = await readRelationships(reader, workbookPath);
  const stylesPath = pathByType.get('styles');
  const index: WorkbookIndex = {
    visibleSheets: [],
    sharedStringsPath: pathByType.get('sharedStrings'),
    numberFormats: stylesPath ? await readNumberFormats(reader, stylesPath) : [],
    uses1904Dates: false,
  };
  await reader.parsePart(workbookPath, {
    onStart: {
      workbookPr: ({ date1904 }) => (index.uses1904Dates ||= date1904 === '1' || date1904 === 'true'),
      sheet({ name = '', state = 'visible', ...attributes }) {
        const [, id = ''] = Object.entries(attributes).find(([key]) => key.endsWith(':id')) ?? [];
        if (state === 'visible') index.visibleSheets.push({ name, path: pathById.get(id) ?? '' });
      },
    },
  });
  return index;
}
