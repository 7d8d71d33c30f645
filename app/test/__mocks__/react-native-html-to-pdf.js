const {
  TemporaryDirectoryPath,
  writeFile,
} = require('@dr.pogodin/react-native-fs');

// The "PDF" holds its HTML. As on iOS, a failed write still resolves with the path.
module.exports = {
  generatePDF: jest.fn(async ({html, fileName}) => {
    const filePath = `${TemporaryDirectoryPath}/${fileName}.pdf`;
    await writeFile(filePath, html).catch(() => {});
    return {filePath};
  }),
};
