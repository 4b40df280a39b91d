import 'expo-router/entry';
// Android starts the app with no screen to redraw a widget, and then loads no route.
import '@/infrastructure/widgets/deviceWidgets';
