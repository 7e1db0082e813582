import type { ServerDependencies } from '../../../ServerDependencies';

export type Operator = ServerDependencies['operator'];

export interface LegalDocument {
  title: string;
  summary: string;
  sections: { heading: string; paragraphs: string[] }[];
}

export function LegalBody({ document, operator }: { document: LegalDocument; operator: Operator }) {
  return (
    <>
      <h1>{document.title}</h1>
      <p className="secondary">{document.summary}</p>
      {document.sections.map(({ heading, paragraphs }) => (
        <section key={heading} className="card">
          <h2>{heading}</h2>
          {paragraphs.map((paragraph) => (
            <p key={paragraph}>{paragraph}</p>
          ))}
        </section>
      ))}
      <p className="secondary">
        {operator.name} runs this service. Write to <a href={`mailto:${operator.email}`}>{operator.email}</a>{' '}
        with any question or request.
      </p>
    </>
  );
}
