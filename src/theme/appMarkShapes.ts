/**
 * The app's mark on a 100 x 100 grid: a speech bubble that holds the ram's-horn ornament
 * (қошқар мүйіз) of Kazakh felt work. The component and the icon files are both drawn from it.
 */
export const APP_MARK = {
  bubblePath:
    'M38 21h24a20 20 0 0 1 20 20v11a20 20 0 0 1-20 20H46L31.5 82.5c-1.7 1.2-3.8-.2-3.5-2.2L29 69.9A20 20 0 0 1 18 52V41a20 20 0 0 1 20-20Z',
  ornamentPath:
    'M50 61V47c0-8-5-13-11.5-13-5.5 0-9.5 4-9.5 9 0 4.4 3.2 7.5 7 7.5 3.2 0 5.5-2.3 5.5-5.2 0-1.8-1.2-3.3-3.2-3.3M50 47c0-8 5-13 11.5-13 5.5 0 9.5 4 9.5 9 0 4.4-3.2 7.5-7 7.5-3.2 0-5.5-2.3-5.5-5.2 0-1.8 1.2-3.3 3.2-3.3',
  ornamentWidth: 4.4,
  cornerRadius: 26,
};
