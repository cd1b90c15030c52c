import { BusinessRuleError, type IsoDate } from '../../domain';
import type { Session } from '../framework';
import { getClosingChecklist, type ClosingChecklist } from './closingChecklist';
import { getFiscalYearOverview, type FiscalYear } from './fiscalYearQueries';
import { findYearArchivePath } from './yearArchives';

export interface FiscalYearDetail {
  year: FiscalYear;
  checklist: ClosingChecklist;
  archivePath: string | null;
}

export async function getFiscalYearDetail(session: Session, endDate: IsoDate): Promise<FiscalYearDetail> {
  const year = (await getFiscalYearOverview(session)).years.find(({ to }) => to === endDate);
  if (!year) throw new BusinessRuleError('recordNotFound', { id: endDate });
  return {
    year,
    checklist: await getClosingChecklist(session, endDate),
    archivePath: year.status === 'closed' ? await findYearArchivePath(session, year) : null,
  };
}
