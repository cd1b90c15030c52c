import type { Db } from '../../database';
import { scaleLabelLayoutSchema, type ScaleLabelLayout } from '../../formats/barcodes';
import { defineCommand, defineQuery, getFeatureSetting, saveFeatureSetting } from '../framework';

const SETTING_NAME = 'scaleLabelLayout';

export function loadScaleLabelLayout(db: Db): Promise<ScaleLabelLayout> {
  return getFeatureSetting(db, SETTING_NAME, scaleLabelLayoutSchema.prefault({}));
}

export const getScaleLabelLayout = defineQuery({
  permission: 'settings.manage',
  run: ({ db }) => loadScaleLabelLayout(db),
});

export const saveScaleLabelLayout = defineCommand({
  permission: 'settings.manage',
  inputSchema: scaleLabelLayoutSchema,
  run: (context, layout) => saveFeatureSetting(context, SETTING_NAME, layout),
});
