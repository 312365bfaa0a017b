import iconv from 'iconv-lite';

import { parseEvents } from './csv-text';

const EXPECTED_RESULT = {
  rows: [
    { date: '2026-04-01', title: 'Pump, north', cost: 62_000 },
    { date: '2026-04-13', title: 'Keys', cost: null },
  ],
  errors: [],
};

describe('format variants', () => {
  test.each(
    Object.entries({
      commas: 'Date,Title,Cost\n2026-04-01,"Pump, north",62000\n2026-04-13,Keys,\n',
      tabs: 'Date\tTitle\tCost\n2026-04-01\tPump, north\t62,000\n2026-04-13\tKeys\t',
      'semicolons below a title with commas':
        'Repairs, roof, pump, 2026\nDate;Title;Cost\n2026-04-01;Pump, north;62000\n2026-04-13;Keys;',
      'a byte-order mark': '\ufeff"Date",Title,Cost\n2026-04-01,"Pump, north",62000\n2026-04-13,Keys,',
      'mixed line endings': 'Date;Title;Cost\r\n2026-04-01;Pump, north;62000\r2026-04-13;Keys;\n',
      'another column order': 'Cost;Title;Date\n62000;Pump, north;2026-04-01\n;Keys;2026-04-13',
      'other header cases and widths':
        'ＤＡＴＥ;title;AMOUNT (¥)\n2026-04-01;Pump, north;62000\n2026-04-13;Keys;',
      'padded cells': ' Date , Title , Cost \n 2026-04-01 , "Pump, north" , "62,000" \n2026-04-13,　Keys　, ',
      'era dates': '日付;内容;金額（円）\nR8.4.1;Pump, north;6.2万円\n令和8年4月13日;Keys;－',
      'serial dates': 'Date;Title;Cost\n46113;Pump, north;62000\n46125.5;Keys;',
      'day-first dates': 'Date;Title;Cost\n01.04.2026;Pump, north;62000\n13.04.2026;Keys;',
      'month-first dates': 'Date;Title;Cost\n4/1/2026;Pump, north;62000\n4/13/2026;Keys;',
      'a delimiter after every data row': 'Date;Title;Cost\n2026-04-01;Pump, north;62000;\n2026-04-13;Keys;;',
      'an omitted last cell': 'Date;Title;Cost\n2026-04-01;Pump, north;62000\n2026-04-13;Keys',
      'a money unit in the header': 'Date;Title;金額(万円)\n2026-04-01;Pump, north;6.2\n2026-04-13;Keys;',
      'a money unit above the header':
        '（単位：千円）\nDate;Title;Cost\n2026-04-01;Pump, north;62\n2026-04-13;Keys;',
      'a money unit in the title':
        'Repairs (in thousands of yen)\nDate;Title;Cost\n2026-04-01;Pump, north;62\n2026-04-13;Keys;',
      'a money unit in both header and cell':
        'Date;Title;金額(千円)\n2026-04-01;Pump, north;6.2万\n2026-04-13;Keys;',
    }),
  )('reads the same rows with %s', (_variant, text) => {
    expect(parseEvents(text)).toMatchObject(EXPECTED_RESULT);
  });
});

describe.each([
  ['shift_jis', '給湯器交換①'],
  ['windows-1252', 'Tenant’s door'],
  ['utf-16', 'Keys'],
] as const)('a %s file', (encoding, title) => {
  const bytes = iconv.encode(`Date,Title\n2026-04-01,${title}`, encoding);

  test('is an encoding error by default', () => {
    expect(parseEvents(bytes)).toMatchObject({ rows: [], errors: [{ code: 'encoding' }] });
  });

  test('is read with its encoding', () => {
    expect(parseEvents(bytes, { encoding }).rows).toMatchObject([{ title }]);
  });
});

describe('file errors', () => {
  test.each([
    ['an .xlsx file', 'PK\u0003\u0004', /Save As/],
    ['an .xls file', Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0), /Save As/],
    ['an empty file', '', /empty/],
    ['a file without columns', 'Dear tenant\nThank you', /no header/],
    ['a missing required header', 'Date,Job\n2026-04-01,Keys', /header was recognised for Title/],
    ['an unbalanced quote', 'Date,Title\n2026-04-01,Keys\n2026-04-02,"Pump\n2026-04-03,"Roof"', /row 3/],
    ['an ambiguous date order', 'Date,Title\n01/04/2026,Keys', /1 Apr 2026 or 4 Jan 2026/],
    ['conflicting date orders', 'Date,Title\n13/04/2026,Keys\n04/13/2026,Pump', /dates disagree/],
    ['more than 200 columns', `Date,Title${',x'.repeat(199)}`, /more than 200 columns/],
  ])('names the cause of %s', (_cause, content, messagePattern) => {
    expect(parseEvents(content)).toMatchObject({
      rows: [],
      errors: [{ message: expect.stringMatching(messagePattern) }],
    });
  });

  test('rejects a file over 10 MB', () => {
    expect(parseEvents(new Uint8Array(10 * 1024 * 1024 + 1)).errors).toMatchObject([
      { code: 'fileTooLarge' },
    ]);
  });

  test('dateOrder resolves an ambiguous date order', () => {
    const { rows } = parseEvents('Date,Title\n01/04/2026,Keys', { dateOrder: 'monthFirst' });

    expect(rows).toMatchObject([{ date: '2026-01-04' }]);
  });
});

describe('rows', () => {
  test('numbers rows as a spreadsheet does', () => {
    const { rows } = parseEvents('sep=,\nLog\n\nDate,Title,Notes\n2026-04-01,Pump,"a\nb"\n2026-04-02,Keys,');

    expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([4, 5]);
  });

  test('keeps the delimiters, quotes and padding inside a quoted cell', () => {
    const { rows } = parseEvents('Date,Title,Notes\r\n2026-04-01,Pump,"He said, ""soon""\r\n ""ok"""');

    expect(rows).toMatchObject([{ notes: 'He said, "soon"\n "ok"' }]);
  });

  test('counts the rows that are not data', () => {
    const result = parseEvents(
      'Log\nDate,Title,Cost\n,,\n,2025年 小計,5\nDate,Title,Cost\n合　計,3件,"¥5,000"\n',
    );

    expect(result).toMatchObject({
      errors: [],
      emptyRowCount: 1,
      skippedRows: [
        { rowNumber: 1, reason: 'title' },
        { rowNumber: 4, reason: 'total' },
        { rowNumber: 5, reason: 'repeatedHeader' },
        { rowNumber: 6, reason: 'total' },
      ],
    });
  });

  test('reads a dated record titled "Total"', () => {
    expect(parseEvents('Date,Title,Cost\n2026-04-01,Total,500').rows).toMatchObject([{ title: 'Total' }]);
  });

  test('reports an undated record whose title begins with "Total"', () => {
    expect(parseEvents('Date,Title,Cost\n,Total repaint,500').errors).toMatchObject([
      { rowNumber: 2, column: 'Date' },
    ]);
  });

  test.each([
    ['in the last column', 'Date,Title,Cost\n2026-04-01,Pump,62,000'],
    ['before an empty cell', 'Date,Title,Cost,Notes\n2026-04-01,Pump,62,000,'],
    ['before an omitted cell', 'Date,Title,Cost,Notes\n2026-04-01,Pump,62,000'],
  ])('reports an unquoted 62,000 %s', (_position, text) => {
    expect(parseEvents(text)).toMatchObject({
      rows: [],
      errors: [{ rowNumber: 2, column: 'Cost', value: '62,000' }],
    });
  });

  test('reports an unquoted 62,500 before an omitted cell when another row proves the split', () => {
    const { errors } = parseEvents('Date,Title,Cost,Notes\n2026-04-01,Pump,62,500\n2026-04-02,Keys,8,000');

    expect(errors).toMatchObject([{ value: '62,500' }, { value: '8,000' }]);
  });

  test('reads a small amount followed by a room number', () => {
    const { rows } = parseEvents('Date,Title,Cost,Unit\n2026-04-01,Bulb,500,101');

    expect(rows).toMatchObject([{ cost: 500, unitLabel: '101' }]);
  });

  test('reports a row that an unquoted comma makes longer than the others', () => {
    const { errors } = parseEvents('Date,Title,Notes\n2026-04-01,Keys,\n2026-04-02,Pump, north,');

    expect(errors).toMatchObject([{ rowNumber: 3, message: expect.stringContaining('4 cells') }]);
  });
});

describe('columns', () => {
  test('prefers Title to Description in any order', () => {
    const { rows } = parseEvents('Description,Date,Title\nLeaking,2026-04-01,Pump');

    expect(rows).toMatchObject([{ title: 'Pump', notes: 'Description: Leaking' }]);
  });

  test('keeps the values under a duplicate or blank header in the notes', () => {
    const { rows } = parseEvents('Date,Title,Cost,Cost,\n2026-04-01,Pump,100,110,paid');

    expect(rows).toMatchObject([{ cost: 100, notes: 'Cost: 110\nColumn E: paid' }]);
  });

  test('lists the columns below a title row when no header is recognized', () => {
    expect(parseEvents('Log, 2026\nWhen;Job;Paid\n2026-04-01;Pump;500').columns).toMatchObject([
      { name: 'When', field: null },
      { name: 'Job', field: null },
      { name: 'Paid', field: null },
    ]);
  });

  test('columnMapping moves a field away from its recognized header', () => {
    const { rows } = parseEvents('Date,Title,Job\n2026-04-01,Mr,Pump', { columnMapping: { 2: 'title' } });

    expect(rows).toMatchObject([{ title: 'Pump', notes: 'Title: Mr' }]);
  });

  test('reads the first row of a file without a header as data', () => {
    const { rows } = parseEvents('2026-04-01,Pump\n2026-04-02,Keys', {
      columnMapping: { 0: 'date', 1: 'title' },
    });

    expect(rows).toMatchObject([{ title: 'Pump' }, { title: 'Keys' }]);
  });
});
