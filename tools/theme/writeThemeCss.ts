import { writeFileSync } from 'node:fs';

import { createThemeCss, THEME_CSS_PATH } from './createThemeCss';

writeFileSync(THEME_CSS_PATH, createThemeCss());
