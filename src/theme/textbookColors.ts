/** The backdrops of the textbook's pictures. They are translucent, so eye-comfort mode warms them. */
export const TEXTBOOK_COLORS = {
  meadow: { sky: '#8CCBEE40', far: '#C9E69ACC', near: '#AFD98A99' },
  water: { sky: '#8CCBEE2E', far: '#8CCDEE59', near: '#74C0EA59' },
  sand: { sky: '#F7C87340', far: '#F0C57266', near: '#EBB85B66' },
  night: { sky: '#2B4276E6', far: '#5B7A9FCC', near: '#7499A9CC' },
};
