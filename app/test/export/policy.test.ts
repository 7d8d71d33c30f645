import {createHash} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {PAGINATE} from '../../components/export/html/paginate';

test('the server’s policy lets a browser run the script that paginates a PDF', () => {
  const script = String(PAGINATE).replace(/<\/?script>/g, '');
  const protect = readFileSync('server/src/http/protect.ts', 'utf8');
  expect(/'sha256-(.+)'/.exec(protect)[1]).toBe(
    createHash('sha256').update(script).digest('base64'),
  );
});
