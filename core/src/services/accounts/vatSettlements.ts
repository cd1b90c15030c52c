import { sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import { z } from 'zod';
import { loadDocuments, type Db } from '../../database';
import {
  allowBlank,
  BusinessRuleError,
  dateField,
  formatAmount,
  getToday,
  idSchema,
  negate,
  parseAmount,
  positiveDecimalField,
  type DocumentOf,
  type IsoDate,
} from '../../domain';
import { calculateSettledVat, type VatAmounts } from '../../domain/accounts';
import { findLastKeyedDocument } from '../documents';
import {
  definePostingCommand,
  defineQuery,
  findOriginal,
  getBaseCurrency,
  postDocument,
  type CommandContext,
} from '../framework';
import { buildMovement, resolveMoneyAccount } from '../money';

const OPENING_KEY = 'openingVat';

/** `vatDue` is `outputVat` − `inputVat` + `openingVat` − `settledVat`, and is negative when it can be reclaimed. */
export interface VatPosition extends VatAmounts {
  openingVat: number;
  settledVat: number;
  vatDue: number;
  /** The balance of each VAT account through `periodEnd`, after all settlements. */
  unsettled: VatAmounts;
}

/** The VAT of all documents dated on or before `periodEnd`, as in the tax report. */
async function loadReportedVat(db: Db, periodEnd: IsoDate): Promise<VatAmounts> {
  const { outputVat, inputVat } = await db
    .selectFrom('daily_tax_totals')
    .select(({ fn }) => [
      fn.sum<number | null>('vat').filterWhere('direction', '=', 'output').as('outputVat'),
      fn.sum<number | null>('vat').filterWhere('direction', '=', 'input').as('inputVat'),
    ])
    .where('businessDate', '<=', periodEnd)
    .executeTakeFirstOrThrow();
  return { outputVat: outputVat ?? 0, inputVat: inputVat ?? 0 };
}

/** What opening VAT and settlements posted to the two VAT accounts, each positive on its account's normal side. */
async function loadPostedVat(db: Db): Promise<Record<'opening' | 'settlement', VatAmounts>> {
  const balances = await db
    .selectFrom('account_balances')
    .select(['account', 'subledgerId', 'baseAmount'])
    .where('account', 'in', ['outputVat', 'inputVat'])
    .execute();
  const sumDebits = (account: keyof VatAmounts, subledgerId: string): number =>
    sumBy(
      balances.filter((balance) => balance.account === account && balance.subledgerId === subledgerId),
      ({ baseAmount }) => baseAmount,
    );
  const getAmounts = (subledgerId: string): VatAmounts => ({
    outputVat: negate(sumDebits('outputVat', subledgerId)),
    inputVat: sumDebits('inputVat', subledgerId),
  });
  return { opening: getAmounts('opening'), settlement: getAmounts('settlement') };
}

/** The sums have no start date, so the next settlement includes a back-dated or late-synced document. */
async function loadVatPosition(db: Db, periodEnd: IsoDate): Promise<VatPosition> {
  const reported = await loadReportedVat(db, periodEnd);
  const { opening, settlement } = await loadPostedVat(db);
  const unsettled = {
    outputVat: reported.outputVat + opening.outputVat + settlement.outputVat,
    inputVat: reported.inputVat + opening.inputVat + settlement.inputVat,
  };
  return {
    outputVat: reported.outputVat,
    inputVat: reported.inputVat,
    openingVat: opening.outputVat - opening.inputVat,
    settledVat: settlement.inputVat - settlement.outputVat,
    vatDue: unsettled.outputVat - unsettled.inputVat,
    unsettled,
  };
}

/**
 * The latest settlement. Refuses a `periodEnd` before that settlement's, for which `vatDue` would show an overpayment.
 */
async function findPrecedingSettlement(db: Db, periodEnd: IsoDate): Promise<DocumentOf<'vatSettlement'> | null> {
  const query = db
    .selectFrom('documents')
    .where('type', '=', sql.lit('vatSettlement'))
    .where('status', '=', sql.lit('effective'))
    .orderBy('hlc', 'desc')
    .limit(sql.lit(1));
  const [previous = null] = await loadDocuments(query, ['vatSettlement']);
  if (previous && periodEnd < previous.periodEnd)
    throw new BusinessRuleError('vatPeriodTooEarly', { date: previous.periodEnd }, 'periodEnd');
  return previous;
}

export const getVatPosition = defineQuery({
  permission: 'accounts.manage',
  async run({ db }, periodEnd: IsoDate) {
    await findPrecedingSettlement(db, periodEnd);
    return loadVatPosition(db, periodEnd);
  },
});

const openingVatInputSchema = z.object({
  id: idSchema,
  direction: z.enum(['payable', 'reclaimable']),
  amount: positiveDecimalField,
  businessDate: allowBlank(dateField),
});
export type OpeningVatInput = z.input<typeof openingVatInputSchema>;

export const postOpeningVat = definePostingCommand({
  documentType: 'openingVat',
  permission: 'accounts.manage',
  inputSchema: openingVatInputSchema,
  async run(context, { id, direction, businessDate, ...input }) {
    const existing = await findLastKeyedDocument(context.db, 'openingVat', OPENING_KEY);
    if (existing) throw new BusinessRuleError('openingVatExists', { number: existing.number ?? '' }, 'amount');
    const amount = parseAmount(input.amount, await getBaseCurrency(context.db), 'amount');
    const vatDue = direction === 'payable' ? amount : negate(amount);
    return postDocument(context, 'openingVat', { id, businessDate, deduplicationKey: OPENING_KEY, vatDue });
  },
});

const settlementInputSchema = z.object({
  id: idSchema,
  periodEnd: dateField,
  accountId: idSchema,
  amount: positiveDecimalField,
  businessDate: allowBlank(dateField),
});
export type VatSettlementInput = z.input<typeof settlementInputSchema>;

/** `change` is the money account's. A correction of neither period nor amount keeps the original's, which were filed. */
async function settleVatPosition(
  context: CommandContext,
  periodEnd: IsoDate,
  amount: number,
): Promise<VatAmounts & { change: number }> {
  const original = findOriginal(context, ['vatSettlement']);
  if (original?.periodEnd === periodEnd && Math.abs(original.movement.amount) === amount)
    return { outputVat: original.outputVat, inputVat: original.inputVat, change: original.movement.amount };

  const { vatDue, unsettled } = await loadVatPosition(context.db, periodEnd);
  if (amount > Math.abs(vatDue)) {
    const parameters = { amount: formatAmount(Math.abs(vatDue), await getBaseCurrency(context.db)) };
    throw new BusinessRuleError('vatSettlementTooLarge', parameters, 'amount');
  }
  return { ...calculateSettledVat(unsettled, amount), change: vatDue > 0 ? negate(amount) : amount };
}

/** Pays all or part of the VAT that is due through `periodEnd`, or records its refund. It has no `deduplicationKey`, since each device's money has moved. */
export const postVatSettlement = definePostingCommand({
  documentType: 'vatSettlement',
  permission: 'accounts.manage',
  inputSchema: settlementInputSchema,
  async run(context, { id, periodEnd, accountId, businessDate, ...input }) {
    const { db, platform } = context;
    const account = await resolveMoneyAccount(context, accountId);
    const previous = await findPrecedingSettlement(db, periodEnd);
    if (periodEnd > getToday(platform.clock)) throw new BusinessRuleError('futureDate', {}, 'periodEnd');

    const baseCurrency = await getBaseCurrency(db);
    const amount = parseAmount(input.amount, baseCurrency, 'amount');
    const { change, ...settledVat } = await settleVatPosition(context, periodEnd, amount);

    return postDocument(context, 'vatSettlement', {
      id,
      businessDate,
      previousId: previous?.id ?? null,
      periodEnd,
      ...settledVat,
      movement: await buildMovement(db, account, { currency: baseCurrency.id, amount: change }),
    });
  },
});
