import { strToU8, zipSync } from 'fflate';

type Cell = string | number;

const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const DATE_FORMAT = 22;

/** The least that makes an XLSX file, of one sheet or of several by name. Numbers are styled as dates, counted in days. */
export function workbook(content: Cell[][] | Record<string, Cell[][]>): Uint8Array {
  const sheets = Object.entries(Array.isArray(content) ? { All: content } : content);
  const listed = sheets.map(([name], at) => `<sheet name="${name}" sheetId="${at + 1}" r:id="s${at}"/>`);
  const links = sheets.map(
    (_, at) => `<Relationship Id="s${at}" Type="${RELATIONSHIPS}/worksheet" Target="s${at}.xml"/>`,
  );
  const parts = {
    'xl/workbook.xml': `<workbook><sheets>${listed.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>
      ${links.join('')}
      <Relationship Id="b" Type="${RELATIONSHIPS}/styles" Target="styles.xml"/>
    </Relationships>`,
    'xl/styles.xml': `<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="${DATE_FORMAT}"/></cellXfs></styleSheet>`,
    ...Object.fromEntries(
      sheets.map(([, rows], at) => [
        `xl/s${at}.xml`,
        `<worksheet><sheetData>${rows.map(rowXml).join('')}</sheetData></worksheet>`,
      ]),
    ),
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
