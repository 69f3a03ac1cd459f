/** Text that is already HTML. Anything else that goes into `markup` is escaped. */
export interface Markup {
  html: string;
}

export type Content = Markup | string | number | false | undefined | readonly Content[];

function toHtml(content: Content): string {
  if (content === false || content === undefined) return '';
  if (typeof content !== 'object')
    return `${content}`.replace(/[&<>"]/g, (sign) => `&#${sign.charCodeAt(0)};`);
  return 'html' in content ? content.html : content.map(toHtml).join('');
}

export const markup = (texts: TemplateStringsArray, ...contents: Content[]): Markup => ({
  html: texts.map((text, index) => text + toHtml(contents[index])).join(''),
});
