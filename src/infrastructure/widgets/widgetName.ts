/** Must match the widget's name under both widget plugins in app.json. */
export const WIDGET_NAME = 'WordWidget';
