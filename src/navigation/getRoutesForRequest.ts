import type { ScreenRequest } from '@/stores/navigationStore';

interface StackRoute {
  name: string;
  /** A route with a key keeps its mounted screen. */
  key?: string;
  params?: object;
}

/**
 * Returns the stack that shows `request`: Home at the bottom, the requested screen on top, and no
 * screen twice. A request with `params` mounts its screen anew, because screens read them on arrival.
 */
export function getRoutesForRequest(
  routes: readonly StackRoute[],
  request: ScreenRequest,
): StackRoute[] {
  const stack = routes[0]?.name === 'Home' ? routes : [{ name: 'Home' }];
  const existingIndex = stack.findIndex((route) => route.name === request.name);
  if (existingIndex === -1) return [...stack, request];
  if (request.params === undefined) return stack.slice(0, existingIndex + 1);
  return [...stack.slice(0, existingIndex), request];
}
