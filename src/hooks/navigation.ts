import { router } from 'expo-router';

/** A screen opened by a link has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function openItem(id: string): void {
  router.push({ pathname: '/item/[id]', params: { id } });
}
