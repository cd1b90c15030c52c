import type { DocumentViews } from '../documents';
import { MergeView } from './MergeView';

export const mergeDocumentViews = { itemMerge: MergeView, partyMerge: MergeView } satisfies DocumentViews;
