from crewlight.core.i18n import LocalizedText

CALL_SHEET = LocalizedText(en="Call sheet", fr="Feuille de service")
GENERAL_CALL = LocalizedText(en="General call", fr="Convocation générale")
NO_GENERAL_CALL = LocalizedText(
    en="None today. Find your own call in the crew list.",
    fr="Aucune ce jour. Votre convocation figure dans la liste de l’équipe.",
)
SAFETY_NOTE = LocalizedText(en="Safety", fr="Sécurité")
NEAREST_HOSPITAL = LocalizedText(en="Nearest hospital", fr="Hôpital le plus proche")
SCHEDULE = LocalizedText(en="Schedule", fr="Planning")
CREW = LocalizedText(en="Cast and crew · {member_count}", fr="Équipe · {member_count}")

TIME = LocalizedText(en="Time", fr="Heure")
LOCATION = LocalizedText(en="Place", fr="Lieu")
AUDIENCE = LocalizedText(en="Who", fr="Qui")
NOTE = LocalizedText(en="Notes", fr="Notes")
ROLE = LocalizedText(en="Role", fr="Poste")
PHONE = LocalizedText(en="Phone", fr="Téléphone")
EMAIL = LocalizedText(en="Email", fr="E-mail")
CALL = LocalizedText(en="Call", fr="Convoc.")

EVERYONE = LocalizedText(en="Everyone", fr="Toute l’équipe")
NOBODY = LocalizedText(en="Nobody", fr="Personne")
NO_CALL = LocalizedText(en="No call", fr="Aucune")

FOOTER = LocalizedText(
    en="Issued {date} at {time} with Crewlight. Times are local; +1 is after midnight.",
    fr="Éditée le {date} à {time} avec Crewlight. Heures locales\u00a0; +1 signifie après minuit.",
)
NUMBERED_FILE_NAME = LocalizedText(
    en="Call sheet, day {day_number}.pdf", fr="Feuille de service, jour {day_number}.pdf"
)
DATED_FILE_NAME = LocalizedText(en="Call sheet, {date}.pdf", fr="Feuille de service, {date}.pdf")
