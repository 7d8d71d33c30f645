import {markup, type Markup} from './markup';
import {PAGE} from './page';

/**
 * Deals the document into pages, inside the engine that prints it. WebKit repeats
 * neither table headers nor fixed elements, and cuts rows, so none of that is left
 * to CSS. Both converters print after the load event. It is source text because
 * Hermes keeps no function's source.
 */
export const PAGINATE: Markup = markup`<script>
const flow = document.getElementById('flow');
const heightOf = node => node.getBoundingClientRect().height;
const total = items => items.reduce((sum, item) => sum + item.height, 0);
const stamp = id => document.getElementById(id).content.firstElementChild.cloneNode(true);
const filled = (node, children) => (node.append(...children), node);
const holding = (tag, items) => filled(document.createElement(tag), items.map(item => item.node));

function balance(items) {
  const splits = items.map((_, last) => [items.slice(0, last + 1), items.slice(last + 1)]);
  const taller = split => Math.max(...split.map(total));
  const inOrder = splits.reduce((best, split) => (taller(split) <= taller(best) ? split : best));
  const dealt = [[], []];
  items.forEach(item => dealt[total(dealt[0]) > total(dealt[1]) ? 1 : 0].push(item));
  // Reading down one column and then the next is worth a couple of blank lines.
  const columns = taller(dealt) + 26 < taller(inOrder) ? dealt : inOrder;
  return {columns, height: taller(columns)};
}

// A run is a list of items that are never cut, with the height and the drawing of any stretch of them.
function runOf(node) {
  const measured = nodes => [...nodes].map(each => ({node: each, height: heightOf(each)}));
  if (node.tHead) {
    const head = heightOf(node.tHead);
    return {
      items: measured(node.tBodies[0].rows),
      height: items => head + total(items),
      draw: items => filled(node.cloneNode(), [node.tHead.cloneNode(true), holding('tbody', items)]),
    };
  }
  if (node.matches('.pair')) {
    return {
      items: measured(node.children),
      height: items => balance(items).height,
      draw: items => filled(node.cloneNode(), balance(items).columns.map(column => holding('div', column))),
    };
  }
  return {items: measured([node]), height: total, draw: () => node, leads: node.matches('.lead')};
}

function paginate() {
  const sections = [...flow.children].map(node => ({
    node,
    reference: flow.querySelector('a[href="#' + node.dataset.kind + '"]'),
    runs: [...node.children].map(runOf).filter(run => run.items.length > 0),
  }));
  const continuedHeight = heightOf(flow.appendChild(filled(stamp('continued'), ['.'])));
  flow.remove();
  const pages = [];
  let body;
  let room = 0;
  for (const {node, reference, runs} of sections) {
    let begun = false;
    runs.forEach(({items, height, draw, leads}, index) => {
      const next = leads && runs[index + 1];
      const reserved = next ? next.height(next.items.slice(0, 1)) : 0;
      while (items.length > 0) {
        if (height(items.slice(0, 1)) + reserved > room) {
          pages.push(stamp('page'));
          body = pages[pages.length - 1].querySelector('main');
          room = ${PAGE.textHeight};
          if (begun) {
            body.append(filled(stamp('continued'), [node.dataset.title + ', continued']));
            room -= continuedHeight;
          }
        }
        let count = 1;
        while (count < items.length && height(items.slice(0, count + 1)) <= room) {
          count++;
        }
        room -= height(items.slice(0, count));
        body.append(draw(items.splice(0, count)));
        if (reference && !begun) {
          reference.append('p. ' + pages.length);
        }
        begun = true;
      }
    });
    room = node.matches('.alone') ? 0 : room;
  }
  pages.forEach((page, index) => page.querySelector('.folio').append('Page ' + (index + 1) + ' of ' + pages.length));
  document.body.append(...pages);
}

// Laying the text out starts its fonts loading, and the load event waits for them.
heightOf(flow);
addEventListener('load', paginate);
</script>`;
