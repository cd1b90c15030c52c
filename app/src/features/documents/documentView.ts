import type { DocumentType } from '@retail/core/domain';
import type { StoredDocument } from '@retail/core/services/framework';
import type { ComponentType } from 'react';

/** The detail screen of each document type. A view renders `DocumentScreen` around its own content. */
export type DocumentViews = { [Type in DocumentType]?: ComponentType<StoredDocument<Type>> };
