import { createReportSchedule } from '@retail/core/services/reports';
import { addAccountOpening, addExpense, setUsdRate } from '@retail/core/test/accountFixtures';
import { addItem, addUser } from '@retail/core/test/fixtures';
import { activateTestShop } from '@retail/core/test/licenseFixtures';
import { createTradingShop } from '@retail/core/test/reportFixtures';
import { screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { expectValue, fillField, openDrawerEntry, pressButton, toggleSwitch } from '../../../test/support/interactions';
import { createAppSession, launchUnlockedApp } from '../../../test/support/launchApp';

async function createOwnerSession() {
  const { owner } = await createTradingShop(createAppSession);
  await activateTestShop(owner);
  return owner;
}

async function openReport(session, title: string, pin?: string) {
  await launchUnlockedApp(session, pin);
  await openDrawerEntry('Reports');
  await pressButton(title);
}

describe('profit and loss', () => {
  beforeEach(async () => openReport(await createOwnerSession(), 'Profit and loss'));

  it('shows the change in net profit from the previous period', async () => {
    await expectValue('Net profit', '▲ 200% on same days of March');
  });

  it('adds the amounts of the previous period on request', async () => {
    await expectValue('Cost of goods sold', '−18,000');

    await toggleSwitch('Compare with the previous period');

    await expectValue('Cost of goods sold', '−6,000');
  });

  it('opens the documents of a line', async () => {
    await pressButton('Returns');

    await expectValue('Sale return M-R-1', '−5,000');
  });
});

it('shows a loss in the error colour', async () => {
  const owner = await createAppSession();
  await addExpense(owner, { amount: '1000' });
  await openReport(owner, 'Profit and loss');

  await screen.findByText('Gross profit');

  expect(screen.getAllByText('Net profit').at(-1)).toHaveStyle({ color: '#B3261E' });
});

it('names the base currency of a balance in a shop with two currencies', async () => {
  const owner = await createAppSession();
  await setUsdRate(owner, '1500');
  await addAccountOpening(owner, { amount: '9000' });

  await openReport(owner, 'Cash and bank totals');

  await expectValue('Cash register M', '9,000 IQD');
});

it("shows an account's number before its name", async () => {
  const owner = await createAppSession();
  await addAccountOpening(owner, { amount: '9000' });

  await openReport(owner, 'Trial balance');

  await expectValue('1100 Cash registers', '9,000');
});

it('values stock at a picked date', async () => {
  await openReport(await createOwnerSession(), 'Stock valuation');

  await pressButton('Another date');
  await fillField('Date picker', '2027-03-31');

  await expectValue('Stock value', '84,000');
});

it('values stock at the end of last month', async () => {
  await openReport(await createOwnerSession(), 'Stock valuation');

  await pressButton('End of last month');

  await expectValue('Stock value', '84,000');
});

it('searches a long report', async () => {
  const owner = await createAppSession();
  await Promise.all(range(13).map((index) => addItem(owner, { name: `Tea ${index}` })));
  await addItem(owner, { name: 'أرز', minimumStock: '4' });
  await openReport(owner, 'Shortages');

  await fillField('Search', 'ارز');

  await expectValue('أرز', '4');
  expect(screen.queryByText('Tea 0')).toBeNull();
});

describe('a user with only reports.view', () => {
  beforeEach(async () => {
    const cashier = await addUser(await createOwnerSession(), 'cashier', {
      pin: '5678',
      permissions: ['reports.view'],
    });
    await openReport(cashier, 'Sales by item', '5678');
  });

  it('sees no profit column', async () => {
    await expectValue('Water', '20,000');
    expect(screen.queryByText('Profit')).toBeNull();
  });

  it('can export only a PDF', async () => {
    await pressButton('Export');

    await screen.findByText('Share as PDF');
    expect(screen.queryByLabelText('Loading')).toBeNull();
    expect(screen.queryByText('Excel')).toBeNull();
  });
});

it('offers activation instead of data files during the trial', async () => {
  await openReport(await createAppSession(), 'Profit and loss');

  await pressButton('Export');

  expect(await screen.findByRole('button', { name: /Activate/ })).toBeOnTheScreen();
});

it('shares a PDF during the trial', async () => {
  const owner = await createAppSession();
  await openReport(owner, 'Profit and loss');

  await pressButton('Export');
  await pressButton('Share as PDF');

  await waitFor(() => expect(owner.platform.sharing.sentFiles).toMatchObject([{ mimeType: 'application/pdf' }]));
});

it('shares a report as an Excel file', async () => {
  const owner = await createOwnerSession();
  await openReport(owner, 'Profit and loss');

  await pressButton('Export');
  await pressButton('Share the file');

  await waitFor(() =>
    expect(owner.platform.sharing.sentFiles).toMatchObject([{ name: 'Profit and loss 2027-04-01 2027-04-30.xlsx' }]),
  );
});

it('saves the journal on a retry after a failed save', async () => {
  const owner = await createOwnerSession();
  owner.platform.sharing.saveFile.mockRejectedValueOnce(new Error('ENOSPC'));
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  await openReport(owner, 'Journal');

  await pressButton('Export');
  await pressButton('Ledger');
  await pressButton('Save to the phone');
  await screen.findByText('That did not go through');
  await pressButton('OK');
  await pressButton('Save to the phone');

  await screen.findByText('Saved');
  expect(String(Buffer.from(owner.platform.sharing.sentFiles[0].bytes))).toContain('2027-04-15 (M-S-3) Sale - Ali');
});

describe('the schedule form', () => {
  let owner;
  beforeEach(async () => {
    owner = await createAppSession();
    await openReport(owner, 'Scheduled reports');
    await pressButton('Schedule a report');
    await pressButton('Weekly');
  });

  async function saveSchedule(reportTitle: string) {
    await pressButton('Report');
    await pressButton(reportTitle);
    await pressButton('Save schedule');
  }

  it('requires a report', async () => {
    await pressButton('Save schedule');

    expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
  });

  it('lists a saved schedule with its next date', async () => {
    await saveSchedule('Sales by day');

    await expectValue('Sales by day', 'Weekly · Next on 2027-04-17');
  });

  it('requests the notification permission after saving', async () => {
    await saveSchedule('Sales by day');

    await waitFor(() => expect(owner.platform.notifications.requestPermission).toHaveBeenCalled());
  });
});

describe('a schedule that is due at launch', () => {
  let owner;
  beforeEach(async () => {
    owner = await createOwnerSession();
    await createReportSchedule(owner, { name: 'profit-and-loss', frequency: 'daily' });
    owner.platform.clock.setLocalTime('2027-04-16T08:00');
  });

  it('saves its report', async () => {
    await openReport(owner, '1 new');
    await pressButton('2027-04-15');

    await expectValue('Gross profit', '12,000');
  });

  it('shows a notification without amounts', async () => {
    await launchUnlockedApp(owner);

    await waitFor(() =>
      expect(owner.platform.notifications.showNotification).toHaveBeenCalledWith(
        expect.objectContaining({
          title: 'A scheduled report is ready',
          body: 'Open Reports, then Scheduled reports.',
        }),
      ),
    );
  });
});
