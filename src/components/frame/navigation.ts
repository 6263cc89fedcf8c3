import { router } from 'expo-router';

/** The stack is the list and at most one project, so a second project takes the place of the first. */
export function goToProject(id: string): void {
  const href = { pathname: '/project/[id]', params: { id } } as const;
  if (router.canDismiss()) router.dismissAll();
  router.push(href);
}

export function goToProjectList(): void {
  router.dismissTo('/');
}

export function goToAudit(id: string): void {
  router.navigate({ pathname: '/project/[id]/audit', params: { id } });
}
