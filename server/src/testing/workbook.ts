import { strToU8, zipSync } from 'fflate';

type Cell = string | number;

const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const DATE_FORMAT = 22;

/** The least that makes an XLSX file of one sheet. Numbers are styled as dates, counted in days. */
export function workbook(rows: Cell[][]): Uint8Array {
  const parts = {
    'xl/workbook.xml': '<workbook><sheets><sheet name="All" sheetId="1" r:id="a"/></sheets></workbook>',
    'xl/_rels/workbook.xml.rels': `<Relationships>
      <Relationship Id="a" Type="${RELATIONSHIPS}/worksheet" Target="all.xml"/>
      <Relationship Id="b" Type="${RELATIONSHIPS}/styles" Target="styles.xml"/>
    </Relationships>`,
    'xl/styles.xml': `<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="${DATE_FORMAT}"/></cellXfs></styleSheet>`,
    'xl/all.xml': `<worksheet><sheetData>${rows.map(rowXml).join('')}</sheetData></worksheet>`,
  };
  return zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])));
}

function rowXml(row: Cell[], index: number): string {
  const cells = row.map((cell, column) => {
    const place = `${String.fromCharCode(65 + column)}${index + 1}`;
    return typeof cell === 'number'
      ? `<c r="${place}" s="1"><v>${cell}</v></c>`
      : `<c r="${place}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  });
  return `<row r="${index + 1}">${cells.join('')}</row>`;
}
