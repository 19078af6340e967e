/**
 * The strongly connected components that are reachable from `roots`, each after the components that it depends on
 * (Tarjan's algorithm). A component of several nodes is a loop.
 */
export function findComponents<Node>(roots: Iterable<Node>, getDependencies: (node: Node) => Iterable<Node>): Node[][] {
  const components: Node[][] = [];
  const stack: Node[] = [];
  const lowLinks = new Map<Node, number>();

  function visitNode(node: Node): number {
    const knownLowLink = lowLinks.get(node);
    if (knownLowLink !== undefined) return knownLowLink;
    const stackIndex = stack.push(node) - 1;
    let lowLink = stackIndex;
    lowLinks.set(node, lowLink);
    for (const dependency of getDependencies(node)) lowLink = Math.min(lowLink, visitNode(dependency));
    lowLinks.set(node, lowLink);
    if (lowLink < stackIndex) return lowLink;

    const component = stack.splice(stackIndex).reverse();
    for (const member of component) lowLinks.set(member, Infinity);
    components.push(component);
    return Infinity;
  }

  for (const root of roots) visitNode(root);
  return components;
}
