-- Up Migration

-- The county that the town itself is filed under. A town may span several, yet has one board.
ALTER TABLE users ADD COLUMN home_city_county text;
