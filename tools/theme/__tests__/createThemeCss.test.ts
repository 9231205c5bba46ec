import { readFileSync } from 'node:fs';

import { createThemeCss, THEME_CSS_PATH } from '../createThemeCss';

test('theme.css is what `npm run generate:theme` writes from the palette', () => {
  expect(readFileSync(THEME_CSS_PATH, 'utf8')).toBe(createThemeCss());
});
