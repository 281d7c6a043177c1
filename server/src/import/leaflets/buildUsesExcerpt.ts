import type { OutlineNode } from './buildOutline.ts';
import { joinRuns } from './textRuns.ts';

export const buildUsesExcerpt = (nodes: OutlineNode[]): string =>
  nodes
    .flatMap(node => (node.tag === 'p' ? [joinRuns(node.runs)] : []))
    .filter(text => !/^classe pharmaco/i.test(text) && !text.endsWith(':'))
    .slice(0, 2)
    .join('\n');
