import iconv from 'iconv-lite';

const REPAIRS = [
  ['101', '給湯器交換', '6.2万円', '山田設備'],
  ['102', '鍵交換', '"\\12,000"', '桜ロック'],
  ['共用部', '廊下の照明交換', '8800円', '北電気'],
];

/** Returns a log as Japanese Excel saves it: Shift_JIS, a title row, era dates and a total row. */
export function buildJapaneseRepairLog(rowCount: number): Buffer {
  const rows = Array.from({ length: rowCount }, (_value, index) => {
    const year = 1 + (Math.floor(index / 24) % 30);
    const month = 1 + (Math.floor(index / 2) % 12);
    const date = index % 2 === 0 ? `H${year}.${month}.10` : `平成${year}年${month}月20日`;
    return [date, ...REPAIRS[index % REPAIRS.length]].join(',');
  });
  const lines = [
    '修繕履歴,,,,',
    ',,,,',
    '実施日,号室,工事内容,金額（円）,業者',
    ...rows,
    '合計,,,"16,560,000",',
    '',
  ];
  return iconv.encode(lines.join('\r\n'), 'shift_jis');
}

export const RENT_ROLL_CSV = `Room,Layout,Area,Rent,Common fee,Deposit,Tenant,Move-in date,Parking
101,1K,25.5,"62,000","3,000","60,000",,2024-04-01,
301,1LDK,40.2,"84,000","4,000","84,000",Aoba Design LLC,2023-10-01,P1
302,1LDK,40.2,"82,000","4,000","82,000",,2025-03-15,
303,1K,25.5,"61,000",,,,,
`;
