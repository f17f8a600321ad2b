// A program of its own: a workbook on standard input becomes JSON with each sheet as CSV.
// Its arguments are the workbook's formats that show leading zeros, such as 00000.
import { buffer } from "node:stream/consumers";
import Papa from "papaparse";
import readWorkbook from "read-excel-file/node";

const file = await buffer(process.stdin);
const sheets = await readWorkbook(file);

// The reader tells nothing of a cell's format, except by making dates of those that have a given one.
for (const zeros of process.argv.slice(2)) {
  const marked = await readWorkbook(file, { dateFormat: zeros });
  for (const [index, { data }] of sheets.entries()) {
    for (const [line, cells] of data.entries()) {
      data[line] = cells.map((cell, column) =>
        Number.isInteger(cell) && marked[index].data[line][column] instanceof Date
          ? String(cell).padStart(zeros.length, "0")
          : cell,
      );
    }
  }
}

function asShown(cell) {
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10);
  // Spreadsheets show 15 digits, which hides the binary noise in a desk such as 2.14.
  return typeof cell === "number" && !Number.isInteger(cell) ? Number(cell.toPrecision(15)) : cell;
}

const csvOf = (data) => Papa.unparse(data.map((cells) => cells.map(asShown)));
process.stdout.write(
  JSON.stringify(sheets.map(({ sheet, data }) => ({ name: sheet, text: csvOf(data) }))),
);
