export const LONG_NAME = "The International Society for the Repair of Outdoor Equipment";

export const LONG_TEXT =
  "A complete illustrated guide to diagnosing, cleaning, lubricating and replacing the zippers of " +
  "expedition tents, sleeping bags and waterproof jackets in the field, with or without tools";
