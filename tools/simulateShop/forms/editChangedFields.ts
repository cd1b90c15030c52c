import { pickChangedFields } from '../staff/pickChangedFields';

/** The values of a correction's form after the clerk has retyped the fields in which `actual` differs from `posted`. */
export function editChangedFields<Values extends object>(
  initialValues: Values,
  posted: Partial<Values>,
  actual: Partial<Values>,
): Values {
  return { ...initialValues, ...pickChangedFields(posted, actual) };
}
