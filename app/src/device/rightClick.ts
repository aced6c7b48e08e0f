/** Props for a pressable. Only the web build has the event; phones ignore them. */
export const rightClickProps = (onRightClick: () => void): object => ({
  onContextMenu: (event: { preventDefault: () => void }): void => {
    event.preventDefault();
    onRightClick();
  },
});
