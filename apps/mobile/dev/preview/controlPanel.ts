const PANEL_STYLE = `
  position: fixed; top: 0; left: 50%; transform: translateX(-50%); z-index: 100000;
  display: flex; align-items: center; gap: 6px; box-sizing: border-box; max-width: 100vw;
  border-radius: 0 0 8px 8px; background: #172326; color: #fff; font: 11px system-ui;`;

/** Shows stand-in controls over the page, outside the root element of the app. */
export function showControlPanel(label: string, style: string, controls: Node[]): HTMLElement {
  const panel = document.createElement('aside');
  panel.ariaLabel = label;
  panel.dataset.standIn = '';
  panel.style.cssText = PANEL_STYLE + style;
  panel.append(...controls);
  document.body.append(panel);
  return panel;
}

// An open Modal of react-native-web takes the focus back from any element outside it.
window.addEventListener(
  'focus',
  (event) => {
    if (event.target instanceof Element && event.target.closest('[data-stand-in]')) {
      event.stopPropagation();
    }
  },
  { capture: true },
);
