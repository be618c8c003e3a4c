// The only `import()` target for SheetJS and the encoding tables. Metro moves any module that two
// async chunks share into a common chunk, which a browser loads at launch.
export { listEncodingOptions, readSheets } from './reading/sheets';
export { readContactCards } from './reading/vcard';
export { csvOf, workbookOf } from './writing/spreadsheet';
