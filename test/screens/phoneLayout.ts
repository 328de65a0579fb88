/** Runs in the page: each view's flexbox styles and size, and the widths of each text's words. */
function readViews() {
  function wordWidths(element) {
    const widths = [];
    const texts = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    const range = new Range();
    while (texts.nextNode()) {
      for (const { 0: word, index } of texts.currentNode.data.matchAll(/\n|[^ \n-]+-?/g)) {
        range.setStart(texts.currentNode, index);
        range.setEnd(texts.currentNode, index + word.length);
        widths.push(word === '\n' ? null : range.getBoundingClientRect().width);
      }
    }
    return widths;
  }

  const LAYOUT =
    /^(flex-|align-|justify-content|(min-|max-)?(width|height)$|(row|column)-gap|position$|border-top-style|((margin|padding|border)-)?(top|right|bottom|left)(-width)?$)/;
  const names = [...getComputedStyle(document.body)].filter((name) => LAYOUT.test(name));

  function read(element) {
    const computed = element.computedStyleMap();
    const style = Object.fromEntries(names.map((name) => [name, String(computed.get(name))]));
    const isField = element.matches('input, textarea');
    const isText = !isField && element.matches('[dir=auto]');
    const isLeaf = isField || isText || element.matches('svg');
    return {
      style,
      name: element.ariaLabel ?? element.textContent.slice(0, 40),
      isControl: element.matches(
        'input, textarea, button, [role=radio], [role=switch], [role=progressbar], [role=alert], [data-testid]',
      ),
      scrolls: String(computed.get('overflow-y')) === 'auto',
      width: element.offsetWidth ?? element.clientWidth,
      height: element.offsetHeight ?? element.clientHeight,
      isLeaf,
      text: isText && {
        words: wordWidths(element),
        space: computed.get('font-size').value / 4,
        lineHeight: parseFloat(computed.get('line-height')) || 0,
        mostLines:
          String(computed.get('white-space')) === 'nowrap'
            ? 1
            : Number(String(computed.get('-webkit-line-clamp'))) || 999,
      },
      children: isLeaf ? [] : [...element.children].filter((child) => child.checkVisibility()).map(read),
    };
  }
  return JSON.stringify([...document.querySelectorAll('#root, [aria-modal]')].map(read));
}

function wrap({ words, space, lineHeight, mostLines }, room) {
  const lines = [];
  for (const word of words) {
    const extended = lines.at(-1) + space + word;
    if (word !== null && extended <= room) lines[lines.length - 1] = extended;
    else lines.push(word ?? 0);
  }
  return {
    width: lines.length > 1 && room < Infinity ? room : Math.min(Math.max(0, ...lines), room),
    height: Math.min(lines.length, mostLines) * lineHeight,
  };
}

function toYogaNode(yoga, config, view) {
  const { style } = view;
  const node = yoga.default.Node.create(config);
  const length = (name) => (style[name].endsWith('%') ? style[name] : parseFloat(style[name]));
  const choice = (choices, name, otherwise) =>
    choices[
      Object.keys(choices).find((key) => key.toLowerCase() === style[name].replace('-', '')) ?? otherwise
    ];

  node.setPositionType(choice(yoga.PositionType, 'position', 'Absolute'));
  node.setFlexDirection(choice(yoga.FlexDirection, 'flex-direction'));
  node.setFlexWrap(choice(yoga.Wrap, 'flex-wrap'));
  node.setJustifyContent(choice(yoga.Justify, 'justify-content', 'FlexStart'));
  node.setAlignContent(choice(yoga.Align, 'align-content', 'FlexStart'));
  node.setAlignItems(choice(yoga.Align, 'align-items', 'Stretch'));
  node.setAlignSelf(choice(yoga.Align, 'align-self'));
  node.setFlexGrow(length('flex-grow'));
  node.setFlexShrink(length('flex-shrink'));
  // `flex: 1` is a basis of 0% in CSS, and of 0 on a phone.
  node.setFlexBasis(style['flex-basis'] === '0%' ? 0 : length('flex-basis'));
  node.setWidth(length('width'));
  node.setHeight(length('height'));
  // react-native-web gives every view a minimum of 0, which Yoga treats differently from none.
  node.setMinWidth(length('min-width') || undefined);
  node.setMinHeight(length('min-height') || undefined);
  node.setMaxWidth(length('max-width'));
  node.setMaxHeight(length('max-height'));
  node.setGap(yoga.Gutter.Row, length('row-gap'));
  node.setGap(yoga.Gutter.Column, length('column-gap'));
  for (const edge of ['Top', 'Right', 'Bottom', 'Left']) {
    const side = edge.toLowerCase();
    node.setPosition(yoga.Edge[edge], length(side));
    node.setMargin(yoga.Edge[edge], length(`margin-${side}`));
    node.setPadding(yoga.Edge[edge], length(`padding-${side}`));
    if (style['border-top-style'] !== 'none') node.setBorder(yoga.Edge[edge], length(`border-${side}-width`));
  }
  if (view.scrolls) node.setOverflow(yoga.Overflow.Scroll);

  if (view.text) node.setMeasureFunc((room) => wrap(view.text, Number.isNaN(room) ? Infinity : room));
  else if (view.isLeaf) node.setHeight(view.height);
  view.children.forEach((child, index) => node.insertChild(toYogaNode(yoga, config, child), index));
  return node;
}

const differs = (a, b, factor) => Math.max(a, b) > Math.min(a, b) * factor;

function differences(view, node) {
  const { width, height } = node.getComputedLayout();
  // Words are wrapped only roughly here, so a line more or less is no difference.
  if (view.isControl && (differs(width, view.width, 1.5) || differs(height, view.height, 2)))
    return [`${view.name}: ${width}×${height} on a phone, ${view.width}×${view.height} in the browser`];
  return view.children.flatMap((child, index) => differences(child, node.getChild(index)));
}

/** Lays the page out again with React Native's engine and its quirks, and lists the controls that come out otherwise. */
export async function laidOutOtherwiseOnPhone(page) {
  const yoga = await import('yoga-layout');
  const config = yoga.default.Config.create();
  config.setErrata(yoga.Errata.All);
  return JSON.parse(await page.evaluate(readViews)).flatMap((view) => {
    const root = toYogaNode(yoga, config, view);
    root.calculateLayout(view.width, view.height);
    const found = differences(view, root);
    root.freeRecursive();
    return found;
  });
}
