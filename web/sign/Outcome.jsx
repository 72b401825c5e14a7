import { useEffect, useRef } from 'react';

const CHECK_PATH = 'M5 12.5l4.5 4.5L19 7.5';
const EXCLAMATION_PATH = 'M12 5.5v8M12 18v.5';

/** Replaces the form. Its heading takes the focus, so that a screen reader says it. */
const Outcome = ({ title, message, isSuccess, children }) => {
  const headingRef = useRef(null);
  useEffect(() => {
    headingRef.current.focus();
  }, []);

  return (
    <section className="outcome">
      <svg
        className={isSuccess ? 'mark success' : 'mark'}
        viewBox="0 0 24 24"
        aria-hidden="true"
      >
        <path d={isSuccess ? CHECK_PATH : EXCLAMATION_PATH} />
      </svg>
      <h1 ref={headingRef} tabIndex={-1}>
        {title}
      </h1>
      {message && <p className="quiet">{message}</p>}
      {children}
    </section>
  );
};

export default Outcome;
