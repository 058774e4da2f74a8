-- rate-limiter-flexible's own columns. A key holds a digest, never an email or network address.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
