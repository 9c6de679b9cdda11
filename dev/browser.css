/* Without this, the browser takes a touch on a drag handle for scrolling. */
[data-testid="drag-handle"] {
    touch-action: none !important;
}
