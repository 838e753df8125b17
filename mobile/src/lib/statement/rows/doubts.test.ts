import { read } from '../testing/importText';

const doubtsOf = (...rows: string[]) =>
  read(rows.join('\n')).contents!.doubts.map(({ code, lines }) => `${code} ${lines}`);

describe('a running balance', () => {
  const HEADER = 'Date,Action,Amount,Balance';

  test('agrees whatever the order within a day, and before rounding', () => {
    expect(
      doubtsOf(
        HEADER,
        '2024-01-17,Interest,0.004,89.004',
        '2024-01-16,Fee,-1,99',
        '2024-01-16,Withdrawal,-10,89',
        '2024-01-15,Deposit,100,100',
        '2024-01-18,Deposit,5,Processing',
      ),
    ).toEqual([]);
  });

  test('shows a fee that was read as money going the wrong way, and a missing row', () => {
    const rows = ['2024-01-15,Deposit,100,100', '2024-01-16,Fee,5,105', '2024-01-17,Deposit,1,106'];
    expect(doubtsOf(HEADER, ...rows, '2024-01-19,Deposit,1,200')).toEqual(['balance 3,5']);
  });

  test('is followed account by account', () => {
    const rows = [
      '2024-01-15,Deposit,9,9,Main',
      '2024-01-16,Deposit,5,5,Pension',
      '2024-01-17,Deposit,1,10,Main',
    ];
    expect(doubtsOf(`${HEADER},Account`, ...rows)).toEqual([]);
  });
});

describe('quantity × price', () => {
  const HEADER = 'Date,Action,Symbol,Quantity,Price,Amount,Currency,Price Currency';

  test('may miss the cash by a charge that is not listed, but not by more', () => {
    const rows = ['2024-01-15,Buy,A,10,5,-59.95,USD,', '2024-01-15,Buy,B,10,500,-500,USD,'];
    expect(doubtsOf(HEADER, ...rows)).toEqual(['price 3']);
  });

  test('may be in pence or in another currency', () => {
    const rows = ['2024-01-15,Buy,A,10,5000,-500,GBP,', '2024-01-15,Buy,B,10,500,-4000,GBP,USD'];
    expect(doubtsOf(HEADER, ...rows)).toEqual([]);
  });

  test.each(['', 'NaN'])('stands in for an amount of "%s" only with a word', (amount) => {
    expect(doubtsOf(HEADER, '2024-01-15,Buy,A,1,5,-5,USD,', `2024-01-15,Buy,B,1,5,${amount},USD,`)).toEqual([
      'workedOut 3',
    ]);
  });
});

test('a sign that goes against its action is doubted, unless the action names both ways', () => {
  expect(
    doubtsOf(
      'Date,Action,Symbol,Quantity,Amount',
      '2024-01-15,Buy,A,-1,-5',
      '2024-01-15,Deposit,,,-9',
      '2024-01-15,Deposit / withdrawal,,,9',
    ),
  ).toEqual(['direction 2,3']);
});

test('an order is doubted where its status does not say that it was filled', () => {
  const rows = ['Filled', 'Cancelled', 'Active'].map((status) => `2024-01-15,Buy,A,1,5,${status}`);
  expect(doubtsOf('Date,Side,Symbol,Quantity,Price,Status', ...rows)).toEqual(['status 4']);
});

test('a buy may close a short sale', () => {
  const rows = ['2024-01-15,Short,A,1,5', '2024-01-16,Buy,A,1,4', '2024-01-16,Buy,B,1,4'];
  expect(doubtsOf('Date,Side,Symbol,Quantity,Price', ...rows)).toEqual(['covers 3']);
});

test('a report of gains does not pass for a list of purchases', () => {
  expect(
    doubtsOf('Symbol,Quantity,Date Acquired,Date Sold,Unit Cost', 'A,2,2023-01-15,2024-01-15,10'),
  ).toEqual(['closedLots 2']);
});
