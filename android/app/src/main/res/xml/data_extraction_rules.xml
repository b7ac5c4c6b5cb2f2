<?xml version="1.0" encoding="utf-8"?>
<!-- Only the app's own backup files move to another phone: the database holds this installation's deviceId. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="file" path="backups/" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="backups/" />
    </device-transfer>
</data-extraction-rules>
