@import 'tailwindcss';
@import 'uniwind';
@import './ui/theme/theme.css';
