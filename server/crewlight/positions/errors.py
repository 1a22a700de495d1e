from crewlight.core.errors import ApiError
from crewlight.core.i18n import LocalizedText


class PositionNotFoundError(ApiError):
    status_code = 404
    code = "position_not_found"
    message = LocalizedText(
        en="This position is no longer available.", fr="Ce poste n’est plus disponible."
    )


class PositionNotOpenError(ApiError):
    status_code = 409
    code = "position_not_open"
    message = LocalizedText(en="This position is no longer open.", fr="Ce poste n’est plus ouvert.")


class PositionFilledError(ApiError):
    status_code = 409
    code = "position_filled"
    message = LocalizedText(
        en="This position is filled. Raise its headcount to accept someone else.",
        fr="Ce poste est pourvu. Augmentez le nombre de places pour accepter une autre personne.",
    )


class PositionLimitError(ApiError):
    status_code = 409
    code = "position_limit_reached"
    message = LocalizedText(
        en="This shoot has reached the limit of {max_count} positions.",
        fr="Ce tournage a atteint la limite de {max_count} postes.",
    )


class HeadcountTooLowError(ApiError):
    code = "headcount_below_filled_count"
    field = "headcount"
    message = LocalizedText(
        en="You have already accepted {filled_count} people for this position.",
        fr="Vous avez déjà accepté {filled_count} personnes à ce poste.",
    )


class InvalidDayRateError(ApiError):
    code = "invalid_day_rate"
    field = "day_rate"
    message = LocalizedText(
        en="Enter one amount of 0 or more, such as 350.50.",
        fr="Saisissez un seul montant, 0 ou plus, comme 350,50.",
    )


class DayRatePrecisionError(ApiError):
    code = "day_rate_too_precise"
    field = "day_rate"
    message = LocalizedText(
        en="Use two decimals at most. Write thousands without a separator, such as 1200.",
        fr="Deux décimales au plus. Écrivez les milliers sans séparateur, comme 1200.",
    )


class DayRateTooHighError(ApiError):
    code = "day_rate_too_high"
    field = "day_rate"
    message = LocalizedText(
        en="This rate is too high. Use {max_digits} digits at most.",
        fr="Ce tarif est trop élevé. Utilisez {max_digits} chiffres au plus.",
    )


class DayRateCurrencyError(ApiError):
    code = "day_rate_currency_mismatch"
    field = "day_rate"
    message = LocalizedText(
        en="This amount isn't in {currency}. Change the currency, or enter only the number.",
        fr="Ce montant n’est pas en {currency}. Changez la devise ou ne saisissez que le nombre.",
    )
