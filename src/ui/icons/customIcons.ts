export type CustomIcon = {
  fillPath?: string;
  strokes: { d: string; strokeWidth: number }[];
  strokeTransform?: string;
};

/** The sport and gear that Material Design Icons lacks, on the same 24 × 24 grid. */
export const CUSTOM_ICONS = {
  lacrosse: {
    fillPath: 'M18.5 16.1a2.4 2.4 0 1 0 0 4.8 2.4 2.4 0 0 0 0-4.8z',
    strokeTransform: 'rotate(40 12 12)',
    strokes: [
      { d: 'M12 13v12.5', strokeWidth: 2.3 },
      {
        d: 'M12 13c-2.2-1.5-2.2-3.5-3.5-6C6.5 2.5 8.5-.2 12-.2s5.5 2.7 3.5 7.2c-1.3 2.5-1.3 4.5-3.5 6z',
        strokeWidth: 1.9,
      },
      {
        d: 'M8.3 2l6.3 6.3M15.7 2L9.4 8.3M12 0l4 4.3M12 0L8 4.3M8.3 5.5l5 5M15.7 5.5l-5 5',
        strokeWidth: 0.9,
      },
    ],
  },
  bands: {
    strokes: [
      {
        d: 'M5.5 16V8.5C5.5 1 18.5 1 18.5 8.5V16M5.5 15.5L2.2 21h6.6zM18.5 15.5L15.2 21h6.6z',
        strokeWidth: 1.9,
      },
    ],
  },
  'medicine-ball': {
    fillPath: 'M3 8.5q9 3 18 0v6q-9 3.5-18 0z',
    strokes: [
      { d: 'M12 2.8a9.2 9.2 0 1 0 0 18.4 9.2 9.2 0 0 0 0-18.4z', strokeWidth: 2 },
      { d: 'M12 3v5M12 17v4', strokeWidth: 1.5 },
    ],
  },
  'pull-up-bar': {
    fillPath: 'M12 6a1.7 1.7 0 1 0 0 3.4A1.7 1.7 0 0 0 12 6z',
    strokes: [
      {
        d: 'M1.5 4h21M4 4v17.5M20 4v17.5M8.3 4v4.5L12 12l3.7-3.5V4M12 12v4l-1.8 4M12 16l1.8 4',
        strokeWidth: 2,
      },
    ],
  },
} satisfies Record<string, CustomIcon>;
